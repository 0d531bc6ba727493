import TextCard from '../../components/TextCard';
import BarHeader from '../../components/layout/BarHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { INFO_PAGES } from './infoPages';

const InfoPageScreen = ({ route }) => {
  const { title, sections } = INFO_PAGES[route.params.pageId];

  return (
    <ScreenFrame header={<BarHeader isOverlapped title={title} />}>
      <ScrollContent overlapsHeader>
        {sections.map(section => (
          <TextCard key={section.title} {...section} />
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
};

export default InfoPageScreen;
