import PageListFrame from '../../components/page/PageListFrame.js';
import PositionSuggestions from '../../components/page/PositionSuggestions.js';

export default function PagePositionsScreen() {
  return <PageListFrame field="positions" listFooter={<PositionSuggestions />} />;
}
