/** A browser gets no push. It gives no token at all, which leaves that of the member's phone alone. */
export const createPushChannel = () => ({
  register: async () => undefined,
  onReceive: () => () => {},
});
