export const grantedPermission = { getPermissionStatus: async () => 'granted' };
