import { SessionScreen } from '../../components/corrections/SessionScreen';

export const SessionEdit = () => <SessionScreen />;
