import { expect, it, jest } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { i18n } from '../../../../i18n';
import { getDevice, useSettings } from '../../../../services';
import { useVoiceGuidance } from './use-voice-guidance';

jest.mock('../../../../services', () => ({ getDevice: jest.fn(), useSettings: jest.fn() }));

const STEP = { maneuver: 'right', roadName: null, placeName: null };
const APPROACH = [
  { step: STEP, stage: 'far', distanceKm: 2.1 },
  { step: STEP, stage: 'far', distanceKm: 1.2 },
  { step: STEP, stage: 'near', distanceKm: 0.49 },
  { step: STEP, stage: 'near', distanceKm: 0.2 },
  { step: STEP, stage: 'immediate', distanceKm: 0.07 },
];

async function listAnnouncements({ language = 'en', isMuted = false } = {}) {
  const speakText = jest.fn();
  getDevice.mockReturnValue({ speakText, stopSpeech: jest.fn() });
  useSettings.mockReturnValue({ language });
  await i18n.changeLanguage(language);

  const { rerender } = renderHook((upcomingStep) => useVoiceGuidance(upcomingStep, isMuted));
  for (const upcomingStep of APPROACH) rerender(upcomingStep);
  return speakText.mock.calls.map(([text]) => text);
}

it('announces a turn once in each stage', async () => {
  expect(await listAnnouncements()).toEqual([
    'In 2 kilometres, Turn right',
    'In 500 metres, Turn right',
    'Turn right',
  ]);
});

it('speaks Hindi when the app is in Hindi', async () => {
  expect((await listAnnouncements({ language: 'hi' }))[1]).toMatch(/^500 मीटर बाद, [^a-z]+$/i);
});

it('says nothing while muted', async () => {
  expect(await listAnnouncements({ isMuted: true })).toEqual([]);
});
