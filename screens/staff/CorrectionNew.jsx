import { SessionScreen } from '../../components/corrections/SessionScreen';

export const CorrectionNew = () => <SessionScreen isRequest />;
