import { type Billing, BillingError } from './billing';

function rejectCall(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** Miska has no store integration: an operator grants plans on the server. */
export const unavailableBilling: Billing = {
  getPlans: rejectCall,
  purchase: rejectCall,
  restore: rejectCall,
  manage: rejectCall,
};
