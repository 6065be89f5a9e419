import { backend } from './mock-backend';
import { createSignedInPhone } from './phone';

/** Like `createSignedInPhone`, in airplane mode. */
export const createOfflinePhone: typeof createSignedInPhone = async (options) => {
  const phone = await createSignedInPhone(options);
  phone.services.networkMonitor.setConnected(false);
  backend.isReachable = false;
  return phone;
};
