/** A MemberRow that is selectable across its whole width. */
import MemberRow from '../MemberRow.js';
import Touchable from '../Touchable.js';
import SelectionMark from './SelectionMark.js';

export default function PickerRow({ member, subtitle, role, isSelected, onPress }) {
    return (
        <Touchable isWide role={role} isSelected={isSelected} onPress={onPress}>
            <MemberRow
                member={member}
                subtitle={subtitle}
                right={<SelectionMark isSelected={isSelected} />}
            />
        </Touchable>
    );
}
