export const contactPicker = {};
