import FormField from '../../design/FormField.js';
import TopicPicker from './TopicPicker.js';

export default function TopicFields({ control }) {
  return <FormField component={TopicPicker} control={control} name="topics" />;
}
