/** CodeForm as a whole screen. Back, including Android's, returns to the previous step. */
import useDismissRequest from '../../hooks/useDismissRequest.js';
import FormScreen from '../FormScreen.js';
import CodeForm from './CodeForm.js';
import FormIntro from './FormIntro.js';

export default function CodeStep({ onBack, ...formProps }) {
    useDismissRequest(onBack);
    return (
        <FormScreen onBack={onBack}>
            <FormIntro title="Enter your code" />
            <CodeForm {...formProps} />
        </FormScreen>
    );
}
