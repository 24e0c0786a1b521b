import { ApiError } from '../protocol/ApiError';
import { useSession } from './session';

export interface SharedSite {
  id: string;
  name: string;
}

interface Auth {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Signs out on the phone even when the server cannot be told. */
  signOut: () => Promise<void>;
  /** Resolves to the owned sites that prevent the deletion; to none once the account is deleted. */
  deleteAccount: () => Promise<SharedSite[]>;
}

export function useAuth(): Auth {
  const { api, startSession, endSession } = useSession();
  return {
    requestCode: (email) => api.post('/auth/request-code', { body: { email } }),
    async verifyCode(email, code) {
      const { token, user } = await api.post('/auth/verify', { body: { email, code } });
      await startSession({ token, userId: user.id });
    },
    signOut: () => api.post('/auth/sign-out').then(endSession, endSession),
    async deleteAccount() {
      try {
        await api.post('/account/delete');
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'account_owns_shared_sites')) throw error;
        return error.params.sites as SharedSite[];
      }
      endSession();
      return [];
    },
  };
}
