/** The native family names of each brand font's two weights. */
export const DESIGN_FONT_FAMILIES = {
  nunito: { heading: 'Nunito_800ExtraBold', body: 'Nunito_700Bold' },
  montserrat: { heading: 'Montserrat_800ExtraBold', body: 'Montserrat_500Medium' },
  'libre-franklin': { heading: 'LibreFranklin_800ExtraBold', body: 'LibreFranklin_500Medium' },
  oswald: { heading: 'Oswald_600SemiBold', body: 'Oswald_400Regular' },
  lora: { heading: 'Lora_700Bold', body: 'Lora_500Medium' },
};
