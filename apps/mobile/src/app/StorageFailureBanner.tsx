import type { ReactNode } from 'react';

import { Banner } from '../components/base/Banner';
import { useAppSelector } from '../store/useAppSelector';

export function StorageFailureBanner(): ReactNode {
  const hasStorageFailed = useAppSelector((state) => state.runtime.hasStorageFailed);
  return (
    hasStorageFailed && (
      <Banner
        isFullWidth
        tone="danger"
        icon="triangle-alert"
        title="Your last change wasn’t saved"
        message="Free up some space on your phone, then make the change again."
      />
    )
  );
}
