import type { Feature } from '../../lib/feature';
import { deleteOldOtpChallenges } from './send-otp';

export { redeemOtp } from './redeem-otp';
export { sendOtp } from './send-otp';

export const otpFeature: Feature = { sweepTasks: [deleteOldOtpChallenges] };
