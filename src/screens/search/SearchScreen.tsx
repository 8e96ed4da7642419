import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {QueryContent} from '../../components/QueryContent';
import {BackButton, ScreenFrame} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useSearchResults} from '../../hooks/inventoryQueries';
import {LIMITS} from '../../models/limits';
import {SearchResultList} from './components/SearchResultList';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [{text, limit}, setSearch] = useState<{text: string; limit: number}>({
    text: '',
    limit: LIMITS.pageSize,
  });
  const query = useSearchResults(text.trim(), limit);
  const changeText = (newText: string) =>
    setSearch({text: newText, limit: LIMITS.pageSize});

  const header = (
    <>
      <BackButton />
      <View style={styles.fill}>
        <SearchField
          label={t('search.label')}
          text={text}
          onChangeText={changeText}
          autoFocus
        />
      </View>
    </>
  );

  return (
    <ScreenFrame header={header}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.fill}>
        <QueryContent query={query}>
          {results => (
            <SearchResultList
              results={results}
              onShowMore={() =>
                setSearch({text, limit: limit + LIMITS.pageSize})
              }
            />
          )}
        </QueryContent>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
