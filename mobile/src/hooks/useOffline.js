import { useConnection } from '../stores/connection';

export const useOffline = () => useConnection((state) => state.offline);
