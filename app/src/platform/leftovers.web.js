// A browser's picks are never copied to a folder.
export const findCameraPhotos = async () => [];
export const removeLeftovers = async () => {};
