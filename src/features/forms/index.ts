export {AnswersSummary} from './components/AnswersSummary';
export {AttachmentImage} from './components/AttachmentImage';
export {FormPage} from './components/FormPage';
export {useFormStore} from './hooks/useFormStore';
export type {AttachmentsPort, FormDraft} from './services/formStore';
export {problemText} from './services/problemText';
