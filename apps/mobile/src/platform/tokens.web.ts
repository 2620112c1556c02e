import type * as Phone from './tokens';

export const tokenStore: typeof Phone.tokenStore = () => null;
