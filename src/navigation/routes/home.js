import CommitmentScreen from '../../screens/commitments/CommitmentScreen.js';
import CommitmentsScreen from '../../screens/commitments/CommitmentsScreen.js';
import HealthScreen from '../../screens/health/HealthScreen.js';
import HomeScreen from '../../screens/home/HomeScreen.js';
import PlanScreen from '../../screens/plan/PlanScreen.js';
import LifeEventScreen from '../../screens/roles/LifeEventScreen.js';
import RoleSettingsScreen from '../../screens/roles/RoleSettingsScreen.js';

export const tabs = { Home: HomeScreen };
export const routes = {
  Plan: PlanScreen,
  Health: HealthScreen,
  Commitments: CommitmentsScreen,
  Commitment: CommitmentScreen,
  RoleSettings: RoleSettingsScreen,
  LifeEvent: LifeEventScreen,
};
