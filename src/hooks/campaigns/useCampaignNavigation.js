import { useNavigation } from '@react-navigation/native';

export function useCampaignNavigation() {
  const navigation = useNavigation();
  return {
    /** `values` may hold `subject`, `body`, `channel`, `scope` and `list_id`. */
    startCampaign: (values) => navigation.navigate('CampaignComposer', { values }),
    openCampaign: ({ id, status }) =>
      navigation.navigate(status === 'draft' ? 'CampaignComposer' : 'CampaignReport', {
        campaignId: id,
      }),
  };
}
