import { SECOND_MS } from '@ekraah/core/time';
import { volumeHighOutline, volumeMuteOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAlarm, useIsSoundEnabled } from './alarm';

/** Warns while the browser blocks the SOS alarm, and plays a sample of it when pressed. */
export function SoundStatus() {
  const { t } = useTranslation('console');
  const isEnabled = useIsSoundEnabled();
  const [isPlaying, setIsPlaying] = useState(false);
  useAlarm(isPlaying);

  function playSample() {
    setIsPlaying(true);
    setTimeout(() => setIsPlaying(false), SECOND_MS);
  }

  return (
    <Button
      variant={isEnabled ? 'quiet' : 'danger'}
      icon={isEnabled ? volumeHighOutline : volumeMuteOutline}
      onClick={playSample}
    >
      {t(isEnabled ? 'alarm.test' : 'alarm.enable')}
    </Button>
  );
}
