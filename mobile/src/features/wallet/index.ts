import type { AppFeature } from '../../navigation';
import { WalletScreen } from './overview/WalletScreen';
import { EditPayoutAccountScreen } from './payout-account/EditPayoutAccountScreen';
import { PayoutAccountScreen } from './payout-account/PayoutAccountScreen';
import { ReceiptScreen } from './receipt/ReceiptScreen';

export { WALLET_ENDPOINTS } from './queries';

export const walletFeature: AppFeature = {
  tabs: { Wallet: WalletScreen },
  screens: {
    Receipt: ReceiptScreen,
    PayoutAccount: PayoutAccountScreen,
    EditPayoutAccount: EditPayoutAccountScreen,
  },
};
