import { useEffect, useSyncExternalStore } from 'react';

const TONE_HZ = 840;
const MODULATION_DEPTH_HZ = 130;
const MODULATION_RATE_HZ = 1.5;
const VOLUME = 0.15;

const GESTURE_EVENTS = ['click', 'keydown'];

let audioContext: AudioContext | undefined;

function getAudioContext(): AudioContext {
  audioContext ??= new AudioContext();
  return audioContext;
}

/** Plays a two-tone siren while `isActive`. It uses no timer, which a background tab would throttle. */
export function useAlarm(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const context = getAudioContext();
    const tone = new OscillatorNode(context, { type: 'triangle', frequency: TONE_HZ });
    const modulator = new OscillatorNode(context, {
      type: 'square',
      frequency: MODULATION_RATE_HZ,
    });
    modulator.connect(new GainNode(context, { gain: MODULATION_DEPTH_HZ })).connect(tone.frequency);
    tone.connect(new GainNode(context, { gain: VOLUME })).connect(context.destination);
    tone.start();
    modulator.start();
    return () => {
      tone.stop();
      modulator.stop();
    };
  }, [isActive]);
}

/** Browsers block sound until the first click or key press, at which this hook enables it. */
export function useIsSoundEnabled(): boolean {
  return useSyncExternalStore(subscribeToAudioState, () => getAudioContext().state === 'running');
}

function subscribeToAudioState(onChange: () => void): () => void {
  const context = getAudioContext();
  const controller = new AbortController();
  const options = { signal: controller.signal };
  context.addEventListener('statechange', onChange, options);
  for (const eventName of GESTURE_EVENTS) {
    addEventListener(eventName, () => void context.resume(), options);
  }
  return () => controller.abort();
}
