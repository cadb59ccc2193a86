import { Tabs } from 'expo-router/js-tabs';

import Onboarding from '@/components/Onboarding';
import { ArticlesIcon, PeopleIcon, SettingsIcon } from '@/components/ui/icons';
import { Loaded } from '@/components/ui/states';
import { TabBar } from '@/components/ui/tab-bar';
import { useOnboarded } from '@/hooks/useOnboarding';

const tabs = (
	<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
		<Tabs.Screen name="index" options={{ title: 'Profiles', tabBarIcon: PeopleIcon }} />
		<Tabs.Screen name="learn" options={{ title: 'Did you know', tabBarIcon: ArticlesIcon }} />
		<Tabs.Screen name="settings" options={{ title: 'Settings', tabBarIcon: SettingsIcon }} />
	</Tabs>
);

export default function TabsLayout() {
	const onboarded = useOnboarded();
	if (onboarded.isPending) return null;
	return <Loaded query={onboarded}>{(done) => (done ? tabs : <Onboarding />)}</Loaded>;
}
