/** A browser asks by itself, at the reading. */
export const mayLocate = async (): Promise<boolean> => true;
