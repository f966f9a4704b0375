import biodata from '../../../assets/template_pictures/biodata.png';
import cover_letter from '../../../assets/template_pictures/cover_letter.png';
import experience_letter from '../../../assets/template_pictures/experience_letter.png';
import gst_invoice from '../../../assets/template_pictures/gst_invoice.png';
import leave_application from '../../../assets/template_pictures/leave_application.png';
import meeting_notes from '../../../assets/template_pictures/meeting_notes.png';
import offer_letter from '../../../assets/template_pictures/offer_letter.png';
import rent_agreement from '../../../assets/template_pictures/rent_agreement.png';
import resignation_letter from '../../../assets/template_pictures/resignation_letter.png';
import resume from '../../../assets/template_pictures/resume.png';

/** The top of each template's first page, by its id. `npm run templates` renders them. */
export const TEMPLATE_PICTURES = {
  biodata,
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
