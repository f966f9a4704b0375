import biodata from './biodata';
import coverLetter from './cover_letter';
import experienceLetter from './experience_letter';
import gstInvoice from './gst_invoice';
import leaveApplication from './leave_application';
import meetingNotes from './meeting_notes';
import offerLetter from './offer_letter';
import rentAgreement from './rent_agreement';
import resignationLetter from './resignation_letter';
import resume from './resume';

/** In the order of the grid. */
export const TEMPLATES = [
  resume,
  coverLetter,
  leaveApplication,
  resignationLetter,
  offerLetter,
  experienceLetter,
  gstInvoice,
  biodata,
  rentAgreement,
  meetingNotes,
].map(template => ({...template, bodyAsset: `${template.id}.docx`}));

export const templateWithId = id =>
  TEMPLATES.find(template => template.id === id);
