import AdBanner from '../../components/ads/ad_banner';
import Screen from '../../components/layout/screen';
import ScrollingColumn from '../../components/layout/scrolling_column';
import TemplateGrid from '../../components/templates/template_grid';

export default function Templates() {
  return (
    <Screen>
      <ScrollingColumn>
        <TemplateGrid />
      </ScrollingColumn>
      <AdBanner />
    </Screen>
  );
}
