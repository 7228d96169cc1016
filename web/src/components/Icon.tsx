import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import { createElement } from 'react';

defineCustomElement();

/** A decorative icon. `icon` is an export of `ionicons/icons`. */
export function Icon({ icon }: { icon: string }) {
  return createElement('ion-icon', { icon, 'aria-hidden': 'true' });
}
