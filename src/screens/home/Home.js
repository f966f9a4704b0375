import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import AdBanner from '../../components/ads/ad_banner';
import HomeActions from '../../components/home/home_actions';
import RecentsList from '../../components/home/recents_list';
import Screen from '../../components/layout/screen';

export default function Home({navigation}) {
  // The editor page starts up while the user is still choosing a file.
  useFocusEffect(useCallback(() => navigation.preload('Editor'), [navigation]));

  return (
    <Screen>
      <RecentsList header={<HomeActions />} />
      <AdBanner />
    </Screen>
  );
}
