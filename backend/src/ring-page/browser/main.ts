import { initializeLanguageSwitch } from './languageSwitch';
import { initializeRingForm } from './ringForm';

// The pages of an inactive doorbell and of an outage have no form.
if (document.getElementById('form-view')) initializeRingForm();
initializeLanguageSwitch();
