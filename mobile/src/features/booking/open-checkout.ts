import { getDevice, showErrorToast } from '../../services';

export function openCheckout(checkoutUrl: string): Promise<void> {
  return getDevice().openCheckout(checkoutUrl).catch(showErrorToast);
}
