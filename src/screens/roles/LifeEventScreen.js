import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import LifeEventForm from '../../components/roles/LifeEventForm.js';
import { strings } from '../../i18n/strings.js';

export default function LifeEventScreen({ route }) {
  return (
    <CollectionBoundary collections={[PLANS, PUBLIC_PAGE]} screenTitle={strings.roles.title}>
      <LifeEventForm type={route.params.type} />
    </CollectionBoundary>
  );
}
