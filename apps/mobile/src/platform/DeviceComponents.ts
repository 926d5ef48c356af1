import type { CalendarDate, Coordinates, Mode } from '@departure-tracker/domain';
import type { FeatureCollection, Point } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

import type { IconName } from './IconName';

export interface IconProps {
  name: IconName;
  size: number;
  colour: string;
}

export interface SwipeRowProps {
  /** Called when the rider swipes the row open and presses "Delete". */
  onDelete: () => void;
  children: ReactNode;
}

interface PickerProps<Value> {
  value: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

/** The value is HH:mm. */
export type TimePickerProps = PickerProps<string>;

interface VehicleFeatureProperties {
  runKey: string;
  mode: Mode;
  /** The text of the line's badge. */
  label: string;
  colour: string;
  /** Absent when the heading is unknown. */
  bearing?: number;
  isSelected: boolean;
}

export interface VehicleMapProps {
  /** The camera moves when this object is replaced, and otherwise follows the rider's gestures. */
  centre: Coordinates;
  userPosition: Coordinates | undefined;
  vehicles: FeatureCollection<Point, VehicleFeatureProperties>;
  stations: FeatureCollection<Point, { name: string; isRail: boolean }>;
  /** Called with undefined when the rider taps the map away from any vehicle. */
  onSelectVehicle: (runKey: string | undefined) => void;
  /** Called with false when the map cannot load, and with true once it has. */
  onAvailabilityChange: (isAvailable: boolean) => void;
}

/** Views that need a native library. They render inside the theme provider. */
export interface DeviceComponents {
  Icon: ComponentType<IconProps>;
  SwipeRow: ComponentType<SwipeRowProps>;
  /** A modal picker, open while mounted. Values have no time zone. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A modal picker, open while mounted. Values have no time zone. */
  TimePicker: ComponentType<TimePickerProps>;
  /** Fills its parent. */
  VehicleMap: ComponentType<VehicleMapProps>;
  /** The outermost view of a screen: enables gestures, and avoids system bars and the keyboard. */
  ScreenRoot: ComponentType<{ children: ReactNode }>;
}
