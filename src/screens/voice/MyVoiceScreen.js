import { useNavigation } from '@react-navigation/native';
import { countBy } from 'es-toolkit/array';
import { collections } from '../../../functions/domain/voice/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import ResetVoiceButton from '../../components/voice/ResetVoiceButton.js';
import RuleProposals from '../../components/voice/RuleProposals.js';
import ToneSliders from '../../components/voice/ToneSliders.js';
import TraitsCard from '../../components/voice/TraitsCard.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import LoadingView from '../../design/LoadingView.js';
import Screen from '../../design/Screen.js';
import { useProfile, useProfileUpdater } from '../../hooks/useProfile.js';
import { useVoice } from '../../hooks/voice/useVoice.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice;
const MAX_PROPOSAL_COUNT = 3;

function ProfileToneSliders() {
  return <ToneSliders tone={useProfile()} onChange={useProfileUpdater()} />;
}

function VoiceOverview() {
  const { navigate } = useNavigation();
  const voice = useVoice();
  if (voice === null) return <LoadingView />;
  return (
    <>
      <TraitsCard voice={voice} />
      <RuleProposals maxCount={MAX_PROPOSAL_COUNT} />
      <ListGroup>
        <ListItem
          icon="document-text-outline"
          label={text.samples.title}
          title={text.samples.title}
          subtitle={text.samples.subtitle}
          onPress={() => navigate('WritingSamples')}
        />
        <ListItem
          icon="options-outline"
          label={text.rules.title}
          title={text.rules.title}
          subtitle={text.rules.summary(countBy(voice.rules, ({ type }) => type))}
          onPress={() => navigate('VoiceRules')}
        />
      </ListGroup>
      <ProfileToneSliders />
      <ResetVoiceButton />
    </>
  );
}

export default function MyVoiceScreen() {
  return (
    <Screen title={text.title}>
      <ConnectionBanner />
      <CollectionBoundary collections={collections}>
        <VoiceOverview />
      </CollectionBoundary>
    </Screen>
  );
}
