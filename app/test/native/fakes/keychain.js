const secrets = new Map();

module.exports = {
  ...jest.requireActual('react-native-keychain'),
  getGenericPassword: async ({service} = {}) => secrets.get(service) ?? false,
  async setGenericPassword(username, password, {service} = {}) {
    secrets.set(service, {username, password});
    return {service};
  },
  resetGenericPassword: async ({service} = {}) => secrets.delete(service),
};
