import { useNavigation } from '@react-navigation/native';

/** The one way into the design studio. */
export function useDesignNavigation() {
  const navigation = useNavigation();
  return {
    openGallery: () => navigation.navigate('TemplateGallery'),
    openDesign: (design) => navigation.navigate('DesignEditor', { designId: design.id }),
    /**
     * Opens the templates that suit `subject`, filled with its words.
     *
     * @param subject `{ source: 'post' | 'event' | 'commitment', title?, text?, event?, scope? }`
     */
    startDesign: (subject) => navigation.navigate('TemplateGallery', { subject }),
  };
}
