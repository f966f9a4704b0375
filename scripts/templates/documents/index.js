import biodata from './biodata';
import blank from './blank';
import cover_letter from './cover_letter';
import experience_letter from './experience_letter';
import gst_invoice from './gst_invoice';
import leave_application from './leave_application';
import meeting_notes from './meeting_notes';
import offer_letter from './offer_letter';
import rent_agreement from './rent_agreement';
import resignation_letter from './resignation_letter';
import resume from './resume';

/** The design of each bundled .docx, by its name. */
export const DOCUMENTS = {
  biodata,
  blank,
  cover_letter,
  experience_letter,
  gst_invoice,
  leave_application,
  meeting_notes,
  offer_letter,
  rent_agreement,
  resignation_letter,
  resume,
};
