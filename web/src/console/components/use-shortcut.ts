import { useRef } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

/** Makes `key` click the element that is given the returned ref, unless a dialog is open. */
export function useShortcut<Target extends HTMLElement>(key: string) {
  const targetRef = useRef<Target>(null);
  useHotkeys(key, () => targetRef.current?.click(), {
    preventDefault: true,
    // A held key must not approve one document after another.
    ignoreEventWhen: (event) => event.repeat || document.querySelector('dialog[open]') !== null,
  });
  return targetRef;
}
