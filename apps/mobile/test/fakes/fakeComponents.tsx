import { Fragment } from 'react';
import { View } from 'react-native';

/** Plain views that keep their props, so that a test can read them and fire their handlers. */
export const fakeComponents = {
  Icon: ({ name }) => <View testID={`icon-${name}`} />,
  SwipeRow: (props) => <View testID="swipe-row" {...props} />,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
  TimePicker: (props) => <View testID="time-picker" {...props} />,
  VehicleMap: (props) => <View testID="vehicle-map" {...props} />,
  ScreenRoot: Fragment,
};
