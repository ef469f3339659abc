/** A list's key under which new data refills the rows on screen, in their order, and mounts none. */
export const keyByPlace = (_: unknown, place: number): string => String(place);
