import { type ReactNode, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/base/Button';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { ScrollContent } from '../../components/base/ScrollContent';
import { LegalNotice } from '../../components/LegalNotice';
import { completeOnboarding } from '../../store/installationSlice';
import { OnboardingHeader } from './OnboardingHeader';
import { PermissionStep } from './PermissionStep';

export function OnboardingScreen(): ReactNode {
  const dispatch = useDispatch();
  const [step, setStep] = useState<'welcome' | 'location' | 'notifications'>('welcome');

  switch (step) {
    case 'welcome':
      return (
        <>
          <ScrollContent>
            <OnboardingHeader
              icon="train-front"
              title="Departure Tracker"
              message="Know when to leave, from which platform, and when your own trip is disrupted."
            />
            <LegalNotice />
          </ScrollContent>
          <ScreenFooter>
            <Button variant="primary" label="Continue" onPress={() => setStep('location')} />
          </ScreenFooter>
        </>
      );
    case 'location':
      return <PermissionStep key={step} name={step} onDone={() => setStep('notifications')} />;
    case 'notifications':
      return (
        <PermissionStep key={step} name={step} onDone={() => dispatch(completeOnboarding())} />
      );
  }
}
