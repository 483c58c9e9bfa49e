/** Shows one card without the swipe controls. Mount it to open it. */
import { StyleSheet } from 'react-native';
import Sheet from '../Sheet.js';
import DatingCard from './DatingCard.js';

export default function CardSheet({ title, card, onClose }) {
    return (
        <Sheet isOpen size="tall" title={title} onClose={onClose}>
            <DatingCard card={card} style={styles.card} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1 },
});
