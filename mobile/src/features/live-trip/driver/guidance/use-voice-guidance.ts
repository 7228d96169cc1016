import { describeStep } from '@ekraah/core/directions';
import type { Language } from '@ekraah/core/i18n';
import type { UpcomingStep } from '@ekraah/core/tracking';
import { useEffect, useEffectEvent } from 'react';
import { i18n } from '../../../../i18n';
import { getDevice, useSettings } from '../../../../services';

const SPOKEN_PRECISION_METRES = 50;

/** Announces each maneuver when it becomes the next one, when it is near, and when it is due. */
export function useVoiceGuidance(upcomingStep: UpcomingStep | undefined, isMuted: boolean): void {
  const { language } = useSettings();
  const announceStep = useEffectEvent(() => {
    if (upcomingStep) getDevice().speakText(buildAnnouncement(upcomingStep, language), language);
  });

  useEffect(() => {
    if (isMuted) return;
    announceStep();
    return () => getDevice().stopSpeech();
  }, [upcomingStep?.step, upcomingStep?.stage, isMuted]);
}

function buildAnnouncement({ step, stage, distanceKm }: UpcomingStep, language: Language): string {
  const instruction = describeStep(step, language);
  if (stage === 'immediate') return instruction;

  const metres =
    Math.round((distanceKm * 1000) / SPOKEN_PRECISION_METRES) * SPOKEN_PRECISION_METRES;
  return metres < 1000
    ? i18n.t('liveTrip:guidance.spokenMetres', { metres, instruction })
    : i18n.t('liveTrip:guidance.spokenKilometres', { count: Math.round(distanceKm), instruction });
}
