import Banner from './banner';
import Loading from './loading';

/** Stands in for a part of the file until it has been read, or says why it could not be. */
export default function Waiting({error}) {
  return error ? (
    <Banner
      tone="error"
      message="This part of the file is damaged, so it can’t be shown. It is saved just as it is."
    />
  ) : (
    <Loading message="Reading…" />
  );
}
