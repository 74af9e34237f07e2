package spreadsheet

import (
	"encoding/json"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"rondel/internal/apperror"
	"rondel/internal/spreadsheet/tabular"
)

// The names of the options that answer an Ambiguity.
const (
	encodingOption         = "encoding"
	decimalSeparatorOption = "decimalSeparator"
	dateOrderOption        = "dateOrder"
)

var encodingAmbiguity = Ambiguity{
	Option:  encodingOption,
	Message: "The file is not UTF-8 text, so its letters can be read in several ways. Choose its encoding, or save it as CSV UTF-8.",
	Choices: []Choice{
		{"windows-1252", "Western European (Windows-1252)"},
		{"windows-1250", "Central European (Windows-1250)"},
		{"windows-1251", "Cyrillic (Windows-1251)"},
		{"windows-1254", "Turkish (Windows-1254)"},
		{"macintosh", "Western European (Mac)"},
		{"gb18030", "Simplified Chinese (GB 18030)"},
		{"big5", "Traditional Chinese (Big5)"},
		{"shift_jis", "Japanese (Shift JIS)"},
		{"euc-kr", "Korean (EUC-KR)"},
		{"utf-16le", "Unicode (UTF-16 LE)"},
		{"utf-16be", "Unicode (UTF-16 BE)"},
	},
}

// ImportOptions holds the user's decisions about a file. The zero value detects everything.
type ImportOptions struct {
	IsDryRun bool
	// Mapping maps a field key to a column index (float64) or header (string). When it is not nil,
	// it replaces the suggested mapping.
	Mapping      map[string]any
	ExcludedRows map[int]bool
	Encoding     string
	// Conventions is keyed by option name.
	Conventions map[string]tabular.Convention
	Sheet       string
	HeaderRow   *int
	PlanType    string
}

// ParseImportOptions validates the text parts of an import form. A blank part is an absent one.
func ParseImportOptions(form url.Values) (ImportOptions, error) {
	invalid := apperror.Fields{}
	getChoice := func(name string, allowed ...string) string {
		value := strings.ToLower(strings.TrimSpace(form.Get(name)))
		if value != "" && !slices.Contains(allowed, value) {
			invalid[name] = "Choose one of " + strings.Join(allowed, ", ") + "."
		}
		return value
	}
	getRowNumber := func(name, text string) int {
		rowNumber, err := strconv.Atoi(strings.TrimSpace(text))
		if err != nil || rowNumber < 0 {
			invalid[name] = "Use row numbers."
		}
		return rowNumber
	}
	encodings := []string{"utf-8"}
	for _, choice := range encodingAmbiguity.Choices {
		encodings = append(encodings, choice.Value)
	}
	options := ImportOptions{
		ExcludedRows: map[int]bool{},
		Encoding:     getChoice(encodingOption, encodings...),
		Conventions: map[string]tabular.Convention{
			decimalSeparatorOption: tabular.Convention(getChoice(decimalSeparatorOption, "point", "comma")),
			dateOrderOption:        tabular.Convention(getChoice(dateOrderOption, "dmy", "mdy", "ymd")),
		},
		Sheet:    form.Get("sheet"),
		PlanType: getChoice("planType", planTypes...),
	}
	for text := range strings.FieldsFuncSeq(form.Get("excludedRows"), func(character rune) bool { return character == ',' }) {
		options.ExcludedRows[getRowNumber("excludedRows", text)] = true
	}
	if text := form.Get("headerRow"); text != "" {
		options.HeaderRow = new(getRowNumber("headerRow", text))
	}
	if text := form.Get("mapping"); text != "" && json.Unmarshal([]byte(text), &options.Mapping) != nil {
		invalid["mapping"] = "Choose the columns again."
	}
	return options, invalid.Err()
}
