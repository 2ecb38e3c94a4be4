import { useIsFocused } from '@react-navigation/native';
import Screen from '../components/Screen';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import Feed from '../scenes/Feed/Feed';
import { useDesk } from './useDesk';

/** On a desk the list has a pane of its own, and the team's feed fills the place where a case opens. */
export default function CasesTab({ navigation }) {
  return useDesk() ? <FeedPane navigation={navigation} /> : <CaseListScreen navigation={navigation} />;
}

const FeedPane = ({ navigation }) => <Screen title="What happened">{useIsFocused() && <Feed navigation={navigation} />}</Screen>;
