import AddSamplesScreen from '../../screens/voice/AddSamplesScreen.js';
import MyVoiceScreen from '../../screens/voice/MyVoiceScreen.js';
import VoiceQuestionsScreen from '../../screens/voice/VoiceQuestionsScreen.js';
import VoiceRulesScreen from '../../screens/voice/VoiceRulesScreen.js';
import WritingSamplesScreen from '../../screens/voice/WritingSamplesScreen.js';

export const routes = {
  MyVoice: MyVoiceScreen,
  WritingSamples: WritingSamplesScreen,
  AddSamples: AddSamplesScreen,
  VoiceQuestions: VoiceQuestionsScreen,
  VoiceRules: VoiceRulesScreen,
};
