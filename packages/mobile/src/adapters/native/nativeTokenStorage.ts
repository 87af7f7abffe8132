import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { TokenStorage } from '../TokenStorage';

const TOKEN_KEY = 'sessionToken';
const SERVICE = 'app.curbclock';

export const nativeTokenStorage: TokenStorage = {
  async getToken() {
    const item = await getItem(TOKEN_KEY, { service: SERVICE });
    return item?.value ?? null;
  },

  async setToken(token) {
    // The default `accessControl` prompts for biometrics on every read.
    await setItem(TOKEN_KEY, token, {
      service: SERVICE,
      accessControl: 'none',
    });
  },

  async deleteToken() {
    await deleteItem(TOKEN_KEY, { service: SERVICE });
  },
};
