import { router } from 'expo-router';
import { View } from 'react-native';

import articles from '@/assets/articles.json';
import BenefitNote from '@/components/exams/BenefitNote';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';

const CATEGORIES = { EXAM_TYPE: 'Types of exam', FAQ: 'Frequent questions' };

export default function ArticleList() {
	return (
		<Screen title="Did you know">
			<ScrollBody>
				{Object.entries(CATEGORIES).map(([category, heading]) => (
					<View key={category} className="gap-1.5">
						<Heading variant="label">{heading}</Heading>
						{articles
							.filter((article) => article.category === category)
							.map(({ id, title, body }) => (
								<MenuRow
									key={id}
									title={title}
									detail={body.split('\n')[0]}
									onPress={() => router.navigate(`/article/${id}`)}
								/>
							))}
					</View>
				))}
				<BenefitNote />
			</ScrollBody>
		</Screen>
	);
}
