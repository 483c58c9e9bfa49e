/** Saved: the member's folders, with their covers and counts. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArchiveAdd from 'iconsax-react-nativejs/dist/esm/ArchiveAdd';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import createFolder from '../../backend/saved/createFolder.js';
import FolderNameSheet from '../components/5.2_Saved/FolderNameSheet.js';
import FolderSkeletons from '../components/5.2_Saved/FolderSkeletons.js';
import FolderTile, { FOLDER_TILE_PADDING } from '../components/5.2_Saved/FolderTile.js';
import SavedSyncStatus from '../components/5.2_Saved/SavedSyncStatus.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useFolders from '../hooks/useFolders.js';
import { spacing } from '../theme.js';

export default function Saved({ navigation }) {
    const list = useFolders();
    const [isNaming, setIsNaming] = useState(false);

    return (
        <Screen>
            <ScreenHeader
                title="Saved"
                right={
                    <Button
                        label="New folder"
                        icon={Add}
                        variant="tinted"
                        size="small"
                        style={styles.newFolder}
                        onPress={() => setIsNaming(true)}
                    />
                }
            />
            <SavedSyncStatus />
            <PagedList
                list={list}
                numColumns={2}
                gutter={spacing.gutter - FOLDER_TILE_PADDING}
                renderItem={({ item: folder }) => (
                    <FolderTile
                        folder={folder}
                        onPress={() => navigation.navigate('SavedFolder', { folderId: folder.id })}
                    />
                )}
                skeleton={<FolderSkeletons />}
                emptyState={
                    <EmptyState
                        icon={ArchiveAdd}
                        title="Nothing saved yet"
                        message="Tap the bookmark on any post to keep it in a folder. Only you can see what you save."
                        actionLabel="Explore posts"
                        onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
                    />
                }
            />
            {isNaming && (
                <FolderNameSheet
                    title="New folder"
                    submitLabel="Create folder"
                    onSubmit={createFolder}
                    onClose={() => setIsNaming(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ newFolder: { marginRight: spacing.sm } });
