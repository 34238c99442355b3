/** The server names a browser from its `User-Agent`. */
export const deviceName: string | undefined = undefined;
