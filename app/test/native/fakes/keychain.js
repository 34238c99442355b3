const secrets = new Map();

module.exports = {
  getGenericPasswordForOptions: async ({service}) => secrets.get(service) ?? false,
  setGenericPasswordForOptions: async ({service}, username, password) => secrets.set(service, {username, password}),
  resetGenericPasswordForOptions: async ({service}) => secrets.delete(service),
};
