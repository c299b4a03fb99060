export {ConditionEditor} from './components/ConditionEditor';
export {useConditionText} from './hooks/useConditionText';
export {isComplete, type Subject} from './services/subjects';
