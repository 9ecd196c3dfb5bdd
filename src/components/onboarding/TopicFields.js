import { useWatch } from 'react-hook-form';
import FormField from '../../design/FormField.js';
import TopicPicker from './TopicPicker.js';

export default function TopicFields({ control }) {
  const profile = useWatch({ control });
  return <FormField component={TopicPicker} control={control} name="topics" profile={profile} />;
}
