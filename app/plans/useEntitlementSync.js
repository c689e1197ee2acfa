export function useEntitlementSync() {}
