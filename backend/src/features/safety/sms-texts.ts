import { createTranslator } from '@ekraah/core/i18n';

export const translateSms = createTranslator({
  en: {
    alert:
      'SOS: {{name}} needs help on an Ekraah trip. Car: {{car}}. Call them, or call 112. Live location: {{url}}',
    safe: 'Ekraah: {{name}} pressed "I\'m safe" after their SOS. Please call them to be sure.',
    escalation: 'Ekraah SOS: nobody has taken an incident for {{minutes}} minutes. Open {{url}}',
  },
  hi: {
    alert:
      'SOS: {{name}} को Ekraah यात्रा में मदद चाहिए। कार: {{car}}। उन्हें या 112 पर कॉल करें। लाइव लोकेशन: {{url}}',
    safe: 'Ekraah: {{name}} ने SOS के बाद "मैं सुरक्षित हूँ" दबाया है। पक्का करने के लिए उन्हें कॉल करें।',
    escalation: 'Ekraah SOS: {{minutes}} मिनट से किसी ने यह मामला नहीं लिया है। खोलें: {{url}}',
  },
});
