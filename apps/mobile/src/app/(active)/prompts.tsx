export { PromptPickerScreen as default } from '../../features/prompts/prompt-picker-screen';
